import type { RankColor, RankDefinition, RankSystemRequest } from '../api/generated';

export type PresetRank = Omit<RankDefinition, 'id' | 'name'>;

interface RankPreset {
  /** The system's own discipline first. */
  countedDisciplines: string[];
  ranks: PresetRank[];
}

const BJJ_DISCIPLINES = ['Brazilian Jiu-Jitsu', 'Grappling'];
const CHILD_COLORS: RankColor[] = ['grey', 'yellow', 'orange', 'green'];
const CHILD_STEP = { max_stripe_count: 4, required_class_count: 15, required_day_count: 60 };
const GENERIC_COLORS: RankColor[] = [
  'white',
  'yellow',
  'orange',
  'green',
  'blue',
  'brown',
  'black',
];
const GENERIC_STEP = { max_stripe_count: 0, required_class_count: 40, required_day_count: 180 };

export const RANK_PRESET_NAMES = ['bjjAdults', 'bjjChildren', 'colorSequence'] as const;
export type RankPresetName = (typeof RANK_PRESET_NAMES)[number];

export const RANK_PRESETS: Record<RankPresetName, RankPreset> = {
  bjjAdults: {
    countedDisciplines: BJJ_DISCIPLINES,
    ranks: [
      { color: 'white', max_stripe_count: 4, required_class_count: 30, required_day_count: 90 },
      { color: 'blue', max_stripe_count: 4, required_class_count: 40, required_day_count: 150 },
      { color: 'purple', max_stripe_count: 4, required_class_count: 50, required_day_count: 150 },
      { color: 'brown', max_stripe_count: 4, required_class_count: 50, required_day_count: 120 },
      { color: 'black', max_stripe_count: 6, required_class_count: 300, required_day_count: 1095 },
    ],
  },
  bjjChildren: {
    countedDisciplines: BJJ_DISCIPLINES,
    ranks: [
      { ...CHILD_STEP, color: 'white' },
      ...CHILD_COLORS.flatMap((color): PresetRank[] => [
        { ...CHILD_STEP, color, secondary_color: 'white' },
        { ...CHILD_STEP, color },
        { ...CHILD_STEP, color, secondary_color: 'black' },
      ]),
    ],
  },
  colorSequence: {
    countedDisciplines: [],
    ranks: GENERIC_COLORS.map((color) => ({ ...GENERIC_STEP, color })),
  },
};

/** Returns the system of a preset, limited to the disciplines that the gym offers. */
export function getPresetValues(
  presetName: RankPresetName,
  gymDisciplines: string[],
  formatRankName: (rank: PresetRank) => string,
): Omit<RankSystemRequest, 'name'> {
  const { countedDisciplines, ranks } = RANK_PRESETS[presetName];
  const offeredDisciplines = countedDisciplines.filter((name) => gymDisciplines.includes(name));
  return {
    discipline: offeredDisciplines[0] ?? gymDisciplines[0] ?? '',
    counted_disciplines: offeredDisciplines,
    ranks: ranks.map((rank) => ({ ...rank, name: formatRankName(rank) })),
  };
}
