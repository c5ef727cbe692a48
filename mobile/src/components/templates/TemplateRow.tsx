import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClassTemplate } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { getDisciplineTone, spacing } from '../../theme';
import type { LocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { StartTimeColumn } from '../schedule/StartTimeColumn';
import { DetailText, ListRow, Row, StatusPill, type StatusPillProps } from '../ui';

interface TemplateRowProps {
  template: ClassTemplate;
  /** The current date at the gym. */
  today: LocalDate;
}

export function TemplateRow({ template, today }: TemplateRowProps): ReactNode {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const { formatDiscipline, formatMinutes, formatTime } = useFormatters();

  return (
    <ListRow
      title={formatDiscipline(template.discipline)}
      subtitle={joinDetails(template.title, template.instructor_name)}
      leading={
        <StartTimeColumn
          time={formatTime(template.start_time)}
          caption={formatMinutes(template.duration_min)}
          barColor={getDisciplineTone(template.discipline)}
        />
      }
      onPress={() => navigation.navigate('EditClassTemplate', { template })}
    >
      <DetailText variant="caption">
        {joinDetails(t('list.capacity', { count: template.capacity }), template.room)}
      </DetailText>
      <TemplatePills template={template} today={today} />
    </ListRow>
  );
}

function TemplatePills({ template, today }: TemplateRowProps): ReactNode {
  const { t } = useTranslation('templates');
  const { formatDate } = useFormatters();
  const { instructor_id, first_date, last_date } = template;

  const pills: StatusPillProps[] = [];
  if (!instructor_id) pills.push({ tone: 'warning', label: t('list.noInstructor') });
  if (first_date && first_date > today) {
    pills.push({
      tone: 'primary',
      label: t('list.from', { date: formatDate(first_date, 'short') }),
    });
  }
  if (last_date) {
    const date = formatDate(last_date, 'short');
    pills.push({
      label: last_date < today ? t('list.ended', { date }) : t('list.until', { date }),
    });
  }

  if (pills.length === 0) return null;
  return (
    <Row wrap gap="xs" style={styles.pills}>
      {pills.map((pill) => (
        <StatusPill key={pill.label} {...pill} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.xs },
});
