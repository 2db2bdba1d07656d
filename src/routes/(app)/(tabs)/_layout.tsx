import { Tabs } from 'expo-router/js-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ListVideo from 'lucide-react-native/icons/list-video';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/navigation/tab-bar';
import { useServices } from '@/hooks/use-services';

const TabsLayout = () => {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const tabs = [
        { key: 'index', label: t('tabs.library'), icon: ListVideo },
        { key: 'account', label: t('tabs.account'), icon: CircleUser },
    ];
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={({ state, navigation }) => (
                <TabBar
                    tabs={tabs}
                    active={state.routes[state.index].name}
                    onSelect={(name) => {
                        haptics.tap();
                        navigation.navigate(name);
                    }}
                />
            )}
        />
    );
};

export default TabsLayout;
