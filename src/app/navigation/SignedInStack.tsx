import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AssistantScreen } from '../../features/assistant';
import { CertificateScreen } from '../../features/certificate';
import { AddRoomScreen, EstimateScreen } from '../../features/estimate';
import { OffersScreen } from '../../features/offers';
import { PackageDescriptionScreen, PlansScreen } from '../../features/plans';
import { NewProjectScreen, ProjectScreen } from '../../features/projects';
import { VisualizeScreen } from '../../features/visualize';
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
        <Stack.Screen name="AddRoom" component={AddRoomScreen} />
        <Stack.Screen name="Certificate" component={CertificateScreen} />
        {/* Going back takes a swipe from the edge here, since one across the picture moves the slider. */}
        <Stack.Screen
          name="Visualize"
          component={VisualizeScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen
          name="PackageDescription"
          component={PackageDescriptionScreen}
        />
        <Stack.Screen name="Offers" component={OffersScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
