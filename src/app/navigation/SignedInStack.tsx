import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AssistantScreen } from '../../features/assistant';
import { EstimateScreen } from '../../features/estimate';
import { NewProjectScreen, ProjectScreen } from '../../features/projects';
import type { Routes } from '../../shared/ui';
import { MainTabs } from './MainTabs';
import { guardedScreen, projectScreen } from './screenLayouts';

const Stack = createNativeStackNavigator<Routes>();

export function SignedInStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={guardedScreen}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="NewProject" component={NewProjectScreen} />
      <Stack.Group screenLayout={projectScreen}>
        <Stack.Screen name="Project" component={ProjectScreen} />
        <Stack.Screen name="Assistant" component={AssistantScreen} />
        <Stack.Screen name="Estimate" component={EstimateScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
