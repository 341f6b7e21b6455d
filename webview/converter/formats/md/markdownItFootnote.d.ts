declare module 'markdown-it-footnote' {
    export default function footnotePlugin(markdownIt: unknown): void;
}
