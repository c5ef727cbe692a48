import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useTemplatePreview } from '../../api/classTemplates';
import type { ClassTemplate, UpdateClassTemplateRequest } from '../../api/generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getTemplateChanges, templateFormSchema } from '../../utils/classForms';
import { PreviewError } from './PreviewError';
import { TemplateEffectBanner } from './TemplateEffectBanner';
import type { TemplateForm } from './TemplateFields';

interface LiveTemplatePreviewProps {
  form: TemplateForm;
  template: ClassTemplate;
}

/** Shows the effect of the form's unsaved changes, once they are valid. */
export function LiveTemplatePreview({ form, template }: LiveTemplatePreviewProps): ReactNode {
  const formValues = useDebouncedValue(useWatch({ control: form.control }));
  const { data: values } = templateFormSchema.safeParse(formValues);
  const changes = values ? getTemplateChanges(template, values) : {};
  if (Object.keys(changes).length === 0) return null;
  return <PreviewResult templateId={template.id} changes={changes} />;
}

interface PreviewResultProps {
  templateId: string;
  changes: UpdateClassTemplateRequest;
}

function PreviewResult({ templateId, changes }: PreviewResultProps): ReactNode {
  const { data: preview, error, refetch } = useTemplatePreview(templateId, changes);
  return preview ? (
    <TemplateEffectBanner {...preview} />
  ) : (
    <PreviewError error={error} onRetry={refetch} />
  );
}
