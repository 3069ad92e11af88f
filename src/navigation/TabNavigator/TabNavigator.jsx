import { TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { TabBarHeightContext } from '../../components';
import { TabBar } from '../TabBar/TabBar';
import { useStyles } from './styles';
import { TabScene } from './TabScene';

function useVisitedKeys(selectedKey) {
  const [visitedKeys, setVisitedKeys] = useState([selectedKey]);
  if (!visitedKeys.includes(selectedKey)) setVisitedKeys([...visitedKeys, selectedKey]);
  return visitedKeys;
}

/**
 * A tab mounts on its first visit, and stays mounted. React Navigation's bottom tabs do the same,
 * but render both tabs' wrappers twice per switch, for animations and headers that the app lacks.
 */
export function TabNavigator(navigatorProps) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(
    TabRouter,
    navigatorProps,
  );
  const styles = useStyles();
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const selectedKey = state.routes[state.index].key;
  const visitedKeys = useVisitedKeys(selectedKey);
  const visitedRoutes = state.routes.filter(({ key }) => visitedKeys.includes(key));

  // A field of the tab that is left would otherwise keep the focus, and receive what is typed.
  useEffect(() => () => Keyboard.dismiss(), [selectedKey]);

  return render(
    <View style={styles.navigator}>
      <TabBarHeightContext value={tabBarHeight}>
        <View style={styles.scenes}>
          {visitedRoutes.map(({ key }) => (
            <TabScene key={key} isSelected={key === selectedKey}>
              {descriptors[key].render()}
            </TabScene>
          ))}
        </View>
      </TabBarHeightContext>
      <TabBar
        state={state}
        descriptors={descriptors}
        navigation={navigation}
        onHeightChange={setTabBarHeight}
      />
    </View>,
  );
}
