import { ClosuresScreen } from '../../screens/closures/ClosuresScreen';
import { CreateClosureScreen } from '../../screens/closures/CreateClosureScreen';
import { Stack } from '../stack';

export type ClosureParamList = {
  Closures: { gymId: string };
  CreateClosure: { gymId: string };
};

export const closureRoutes = (
  <Stack.Group>
    <Stack.Screen name="Closures" component={ClosuresScreen} />
    <Stack.Screen name="CreateClosure" component={CreateClosureScreen} />
  </Stack.Group>
);
