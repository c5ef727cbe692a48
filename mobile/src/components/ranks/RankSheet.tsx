import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RankDefinition } from '../../api/generated';
import { zRankColor, zStripeCount } from '../../api/generated/zod.gen';
import { useFormField } from '../../hooks/useFormField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createIntegerSchema } from '../../utils/formSchemas';
import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { Button, Sheet, Text } from '../ui';
import { ColorField } from './ColorField';
import { rankFormSchema } from './rankFormSchemas';

const NUMBER_INPUT = { inputMode: 'numeric', returnKeyType: 'done' } as const;

interface RankSheetProps {
  rank: RankDefinition;
  /** Undefined when the rank has no awards. */
  maxAwardedStripeCount: number | undefined;
  onSave: (rank: RankDefinition) => void;
  /** Undefined for a rank that is being added. */
  onRemove: (() => void) | undefined;
  onClose: () => void;
}

/** Edits one rank of an unsaved system. Dismissing it keeps the changes; only Cancel drops them. */
export function RankSheet({
  rank,
  maxAwardedStripeCount,
  onSave,
  onRemove,
  onClose,
}: RankSheetProps): ReactNode {
  const { t } = useTranslation(['ranks', 'ui']);
  const form = useSchemaForm({
    schema: rankFormSchema.extend({
      max_stripe_count: createIntegerSchema(zStripeCount.min(maxAwardedStripeCount ?? 0)),
    }),
    defaultValues: {
      ...rank,
      secondary_color: rank.secondary_color ?? null,
      max_stripe_count: String(rank.max_stripe_count),
      required_class_count: String(rank.required_class_count),
      required_day_count: String(rank.required_day_count),
    },
    onSubmit: onSave,
  });
  const { control } = form;
  const colorField = useFormField(control, 'color');
  const secondaryColorField = useFormField(control, 'secondary_color');
  const isInUse = maxAwardedStripeCount !== undefined;

  return (
    <Sheet
      visible
      title={t(onRemove ? 'editor.editRank' : 'editor.addRank')}
      onClose={form.formState.isDirty ? form.submit : onClose}
      footer={
        <FieldRow>
          <Button variant="outline" label={t('ui:cancel')} onPress={onClose} />
          <Button label={t('ui:done')} onPress={form.submit} />
        </FieldRow>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('editor.rankName')}
        returnKeyType="done"
      />
      <ColorField {...colorField} label={t('editor.color')} options={zRankColor.options} />
      <ColorField
        {...secondaryColorField}
        label={t('editor.secondaryColor')}
        options={[...zRankColor.options, null]}
      />
      <FormTextField
        {...NUMBER_INPUT}
        control={control}
        name="max_stripe_count"
        label={t('fields.stripes')}
      />
      <FieldRow>
        <FormTextField
          {...NUMBER_INPUT}
          control={control}
          name="required_class_count"
          label={t('editor.classesPerStep')}
        />
        <FormTextField
          {...NUMBER_INPUT}
          control={control}
          name="required_day_count"
          label={t('editor.daysPerStep')}
        />
      </FieldRow>
      <Text variant="caption">{t('editor.stepHint')}</Text>
      {isInUse && <Text variant="caption">{t('editor.rankInUse')}</Text>}
      {onRemove && !isInUse && (
        <Button compact variant="dangerTonal" label={t('editor.removeRank')} onPress={onRemove} />
      )}
    </Sheet>
  );
}
