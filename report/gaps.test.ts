import { gatherGaps } from './gaps';

test('a cause or advice that several gaps share is said once', () => {
    const [feet, advice] = ['Feet were out of view 24% of the time.', 'Film from head to foot.'];
    expect(
        gatherGaps([
            { title: 'Footwork', reason: `Under 1.5 s was seen. ${feet}`, advice },
            { title: 'Weight', reason: `Too few punches. ${feet} It was dark.`, advice },
            { title: 'Guard', reason: 'Too few jabs.' },
        ]),
    ).toEqual({
        gaps: [
            { title: 'Footwork', reason: 'Under 1.5 s was seen.' },
            { title: 'Weight', reason: 'Too few punches.' },
            { title: 'Guard', reason: 'Too few jabs.' },
        ],
        causes: `${feet} It was dark.`,
        advice: [advice],
    });
});
