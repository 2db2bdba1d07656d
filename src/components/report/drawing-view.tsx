import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { Drawing } from '~/report/pictures/picture';

import { fontFamily } from '../primitives/fonts';

interface DrawingViewProps {
    drawing: Drawing;
    /** Keeps its height and fills any width. Otherwise it fits its parent in proportion. */
    stretch?: boolean;
}

export const DrawingView = ({ drawing, stretch }: DrawingViewProps) => {
    const { colors } = useUnistyles().theme;
    return (
        <Svg
            aria-hidden
            width="100%"
            height={stretch ? drawing.height : '100%'}
            viewBox={`0 0 ${drawing.width} ${drawing.height}`}
            preserveAspectRatio={stretch ? 'none' : undefined}
        >
            {drawing.marks.map(({ fill, stroke, dash, ...mark }, index) => (
                <Path
                    key={index}
                    {...mark}
                    fill={fill ? colors[fill] : 'none'}
                    stroke={stroke && colors[stroke]}
                    strokeDasharray={dash}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            ))}
            {drawing.captions.map(({ text, x, y, anchor, size, weight, fill }, index) => (
                <SvgText
                    key={index}
                    x={x}
                    y={y}
                    textAnchor={anchor}
                    fontSize={size}
                    fontFamily={fontFamily(weight)}
                    fill={colors[fill]}
                >
                    {text}
                </SvgText>
            ))}
        </Svg>
    );
};
