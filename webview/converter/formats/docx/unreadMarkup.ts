/** Fields such as caption numbers, text direction spans, the base of ruby, and oval text boxes. */
const WRAPPER_TAG = /<(\/?)(?:w:(?:fldSimple|bdo|dir|ruby|rubyBase)|v:oval)(?=[\s/>])/g;
const DISPLAY_EQUATION_TAG = /<\/?m:oMathPara(?:\s[^>]*)?>/g;
const EQUATION = /<m:oMath(?:\s[^>]*[^/])?>([^]*?)<\/m:oMath>/g;
const EQUATION_TOKEN = /<(\/?)m:(\w+)([^>]*)>([^<]*)/g;
/** An n-ary operator that names no character is an integral. */
const INTEGRAL_PROPERTIES = /<m:naryPr>(?!\s*<m:chr)/g;
/** An accent precedes its letter in the markup, and follows it in Unicode. */
const LEADING_ACCENT = /(\p{M})(\p{L})/gu;
const REDUNDANT_PARENTHESES =
    /[_^]\(\)|(?<=[_^√/])\(([\p{L}\d]+)\)(?![\p{L}\d])|\(([\p{L}\d]+)\)(?=\/)/gu;

/** The text before and after the content of each element of an equation. */
const EQUATION_AFFIXES: Partial<Record<string, readonly [string, string]>> = {
    sup: ['^(', ')'],
    sub: ['_(', ')'],
    num: ['(', ')/'],
    den: ['(', ')'],
    rad: ['√(', ')'],
    deg: ['[', ']'],
    d: ['(', ')'],
    fName: ['', ' '],
    lim: ['_(', ')'],
    mr: ['', '; '],
};

/** Returns Office Math markup as one line of text, such as `x^2+(a+b)/c`. */
function linearizeEquation(xml: string): string {
    let text = '';
    const explicitXml = xml.replace(INTEGRAL_PROPERTIES, '$&<m:chr m:val="∫"/>');
    for (const [, slash, name = '', attributes = '', content] of explicitXml.matchAll(
        EQUATION_TOKEN,
    )) {
        if (name === 'chr') text += /m:val="([^"]*)"/.exec(attributes)?.[1] ?? '';
        else if (name === 't' && !slash) text += content;
        else if (!attributes.endsWith('/')) text += EQUATION_AFFIXES[name]?.[slash ? 1 : 0] ?? '';
    }
    return text.replace(REDUNDANT_PARENTHESES, '$1$2').replace(LEADING_ACCENT, '$2$1');
}

/** mammoth drops the text inside elements that it does not know. This gives them known names. */
export function rewriteUnreadMarkup(xml: string): string {
    return xml
        .replace(WRAPPER_TAG, '<$1w:smartTag')
        .replace(DISPLAY_EQUATION_TAG, '')
        .replace(
            EQUATION,
            (_match, equation: string) =>
                `<w:r><w:t xml:space="preserve">${linearizeEquation(equation)}</w:t></w:r>`,
        );
}
