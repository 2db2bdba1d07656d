import { range } from 'd3-array';

import { html, type Content, type Markup } from './markup';

export const inGroupsOf = <Item>(size: number, items: readonly Item[]): Item[][] =>
    range(0, items.length, size).map((start) => items.slice(start, start + size));

/** Cards side by side where there is room. On paper, pages break between rows and never inside one. */
export const rows = (cards: readonly Markup[]): Markup[] =>
    inGroupsOf(2, cards).map((pair) => html`<div class="row">${pair}</div>`);

export interface Section {
    id: string;
    title: string;
    blocks: readonly Content[];
}

/** The heading is tied to the first block, so that it never ends a page. */
export const section = ({ id, title, blocks }: Section): Markup => {
    const [first, ...rest] = blocks.filter(Boolean);
    return html`<section id="${id}">
        <div class="opening">
            <h2>${title}</h2>
            ${first}
        </div>
        ${rest}
    </section>`;
};
