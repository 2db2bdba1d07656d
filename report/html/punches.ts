import { max } from 'd3-array';

import { percent } from '~/contract/percent';

import { WORDS } from '../labels';
import { formatPace, PUNCH_WORDS, type PhaseColumn, type PunchTable } from '../punch-table';
import { inGroupsOf } from './layout';
import { html, type Content, type Markup } from './markup';
import { bar } from './pictures';

/** As many as fit across a sheet of paper. A longer fight goes on in further cards. */
const PHASES_PER_CARD = 12;

const paceCard = (columns: PhaseColumn[], fastest: number): Markup =>
    html`<article class="card">
        <h3>${PUNCH_WORDS.pace}</h3>
        ${columns.map(({ label, perMinute, barelySeen }) =>
            perMinute === null
                ? bar({ label, share: null, figure: WORDS.notSeen })
                : bar({
                      label,
                      share: perMinute / fastest,
                      figure: formatPace(perMinute),
                      faint: barelySeen,
                  }),
        )}
        ${columns.some(({ barelySeen }) => barelySeen) && html`<p class="quiet">${PUNCH_WORDS.barelySeenKey}</p>`}
    </article>`;

const countsCard = (table: PunchTable, phases: number[]): Markup => {
    const columns = phases.map((phase) => table.columns[phase]);
    const isLast = phases.includes(table.columns.length - 1);
    const row = (label: string, cells: Content[], total?: number) =>
        html`<tr>
            <th scope="row">${label}</th>
            ${cells.map((cell) => html`<td>${cell ?? PUNCH_WORDS.unseen}</td>`)}
            ${isLast && html`<td><b>${total}</b></td>`}
        </tr>`;
    const paces = columns.map(({ perMinute }) =>
        perMinute === null ? null : formatPace(perMinute),
    );

    return html`<article class="card">
        <h3>${PUNCH_WORDS.table}</h3>
        <div class="scrolls" tabindex="0">
            <table>
                <thead>
                    <tr>
                        <td></td>
                        ${columns.map(({ label }) => html`<th scope="col">${label}</th>`)}
                        ${isLast && html`<th scope="col">${PUNCH_WORDS.total}</th>`}
                    </tr>
                </thead>
                <tbody>
                    ${table.rows.map(({ label, counts, total }) =>
                        row(
                            label,
                            phases.map((phase) => counts[phase]),
                            total,
                        ),
                    )}
                </tbody>
                <tfoot>
                    ${row(
                        PUNCH_WORDS.all,
                        columns.map(({ total }) => total),
                        table.total,
                    )}
                    ${row(PUNCH_WORDS.perMinute, paces)}
                    ${row(
                        PUNCH_WORDS.seen,
                        columns.map(({ seenShare }) => percent(seenShare)),
                    )}
                </tfoot>
            </table>
        </div>
        <p class="quiet">
            ${PUNCH_WORDS.estimate} ${paces.includes(null) && PUNCH_WORDS.unseenKey}
        </p>
    </article>`;
};

export const punchCards = (table: PunchTable): Markup[] => {
    const fastest = max(table.columns, ({ perMinute }) => perMinute) || 1;
    return [
        ...inGroupsOf(PHASES_PER_CARD, table.columns).map((columns) => paceCard(columns, fastest)),
        ...inGroupsOf(PHASES_PER_CARD, [...table.columns.keys()]).map((phases) =>
            countsCard(table, phases),
        ),
    ];
};
