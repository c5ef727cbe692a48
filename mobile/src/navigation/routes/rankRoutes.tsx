import type { AwardMode } from '../../components/ranks/AwardForm';
import { AwardRankScreen } from '../../screens/ranks/AwardRankScreen';
import { CreateRankSystemScreen } from '../../screens/ranks/CreateRankSystemScreen';
import { EditRankSystemScreen } from '../../screens/ranks/EditRankSystemScreen';
import { GradeEventScreen } from '../../screens/ranks/GradeEventScreen';
import { RanksScreen } from '../../screens/ranks/RanksScreen';
import type { RankPresetName } from '../../utils/rankPresets';
import { Stack } from '../stack';

export type RankParamList = {
  Ranks: { gymId: string };
  CreateRankSystem: { gymId: string; preset: RankPresetName };
  EditRankSystem: { gymId: string; systemId: string };
  AwardRank: { gymId: string; membershipId: string; mode: AwardMode };
  GradeEvent: { gymId: string; eventId: string };
};

export const rankRoutes = (
  <Stack.Group>
    <Stack.Screen name="Ranks" component={RanksScreen} />
    <Stack.Screen name="CreateRankSystem" component={CreateRankSystemScreen} />
    <Stack.Screen name="EditRankSystem" component={EditRankSystemScreen} />
    <Stack.Screen name="AwardRank" component={AwardRankScreen} />
    <Stack.Screen name="GradeEvent" component={GradeEventScreen} />
  </Stack.Group>
);
