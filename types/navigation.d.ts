import type { StackParamList } from '../src/features/shared/routes';

// Types every `useNavigation()` call.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
