import Svg, { Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { LOGO } from '~/report/logo';

export const Logo = ({ size = 56 }: { size?: number }) => {
    const { colors } = useUnistyles().theme;
    return (
        <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.box} ${LOGO.box}`}>
            <Rect width={LOGO.box} height={LOGO.box} rx={LOGO.tileRadius} fill={colors.accent} />
            <Path d={LOGO.path} fill={colors.onAccent} />
        </Svg>
    );
};
