import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import {
  ResetPasswordScreen,
  SignInScreen,
  SignUpScreen,
} from '../../features/auth';
import type { Routes } from '../../shared/ui';
import { guardedScreen } from './screenLayouts';

const Stack = createNativeStackNavigator<Routes>();

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardedScreen}
    >
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
