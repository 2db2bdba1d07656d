import type { AspectRule } from '../rule';
import { clinchEntries, clinchStarter } from './clinch-entries';
import { clinchTime, contactChart, groundTime } from './contact-time';
import { grips, gripsAndSubmissions } from './grips';
import { groundPosition } from './ground-position';
import { takedowns } from './takedowns';
import { IN_CONTACT } from './windows';

export const clinchGroundAspect: AspectRule = {
    ...IN_CONTACT,
    findings: [
        groundTime,
        groundPosition,
        takedowns,
        clinchTime,
        clinchEntries,
        clinchStarter,
        grips,
        gripsAndSubmissions,
    ],
    charts: (evidence) => [contactChart(evidence)],
};
