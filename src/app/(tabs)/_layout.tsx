import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { TabBar } from '@/components/shell/TabBar';
import { layout } from '@/components/ui/layout';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ navigation, route }) => {
        const { routes, index } = navigation.getState();
        // In a browser the other tabs only lie beneath this one, where a keyboard would still reach them.
        const beneath = Platform.OS === 'web' && routes[index]?.key !== route.key;
        return { headerShown: false, sceneStyle: beneath && layout.concealed };
      }}
    />
  );
}
