import type { LineSource } from '@aplomb/core';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** A first message that another mode writes for the user. A seed with the same id is sent only once. */
export interface ChatSeed {
  id: string;
  text: string;
  source?: LineSource;
}

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Tabs: undefined;
  NewProject: undefined;
  Project: { projectId: string };
  Assistant: { projectId: string; seed?: ChatSeed };
  Estimate: { projectId: string };
  AddRoom: { projectId: string };
  Certificate: { projectId: string };
  Visualize: { projectId: string; renderingId?: string };
  Plans: { projectId: string };
  PackageDescription: { projectId: string; packageId: string };
  Offers: { projectId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<Routes>
>;
