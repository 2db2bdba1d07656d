/** HTML that is safe as it stands. Only this file makes one, so any plain string gets escaped. */
class Markup {
    constructor(private readonly source: string) {}

    toString(): string {
        return this.source;
    }
}
export type { Markup };

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

const render = (content: Content): string => {
    if (content instanceof Markup) return content.toString();
    if (Array.isArray(content)) return content.map(render).join('');
    if (content === false || content === null || content === undefined) return '';
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
};

export const html = (parts: TemplateStringsArray, ...values: Content[]): Markup =>
    new Markup(parts.reduce((done, part, index) => done + render(values[index - 1]) + part));

/** Those that have a value. */
export const attributes = (values: Record<string, string | number | undefined>): Content =>
    Object.entries(values).map(
        ([name, value]) => value !== undefined && new Markup(` ${name}="${render(value)}"`),
    );

/** For our own styles and script only: the code goes in unescaped, as its hash in a CSP needs. */
export const inlineCode = (tag: 'style' | 'script', code: string): Markup =>
    new Markup(`<${tag}>${code}</${tag}>`);
