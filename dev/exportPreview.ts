import { exportPreview } from './testing/browser/previewExport';

exportPreview();
