import { useLocalSearchParams } from 'expo-router';

import PaywallScreen from '@/screens/paywall';

const PaywallRoute = () => {
    const { draft } = useLocalSearchParams<{ draft?: string }>();
    return <PaywallScreen draftId={draft} />;
};

export default PaywallRoute;
