import { buildDevServer } from '../devServer';
import { exportPreview } from './previewExport';

export default function buildServerAndPreview(): void {
  buildDevServer();
  exportPreview();
}
