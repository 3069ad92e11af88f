import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { View } from 'react-native';

function StackNavigator({ children }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });

  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index}>
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

/** The router of the app's stack, without the native views that Jest cannot show. */
export const TestStack = createNavigatorFactory(StackNavigator)();
