import { decodeXML } from 'entities';
import { format, isDateFormat } from 'numfmt';
import { scanXml } from './scanXml';

const DAYS_FROM_1900_TO_1904 = 1462;

/** The formats that a workbook uses without declaring them (ECMA-376 part 1, 18.8.30). */
const BUILT_IN_FORMATS: Record<number, string> = {
    1: '0',
    2: '0.00',
    3: '#,##0',
    4: '#,##0.00',
    5: '$#,##0;($#,##0)',
    6: '$#,##0;($#,##0)',
    7: '$#,##0.00;($#,##0.00)',
    8: '$#,##0.00;($#,##0.00)',
    9: '0%',
    10: '0.00%',
    11: '0.00E+00',
    12: '# ?/?',
    13: '# ??/??',
    14: 'm/d/yyyy',
    15: 'd-mmm-yy',
    16: 'd-mmm',
    17: 'mmm-yy',
    18: 'h:mm AM/PM',
    19: 'h:mm:ss AM/PM',
    20: 'h:mm',
    21: 'h:mm:ss',
    22: 'm/d/yyyy h:mm',
    37: '#,##0;(#,##0)',
    38: '#,##0;(#,##0)',
    39: '#,##0.00;(#,##0.00)',
    40: '#,##0.00;(#,##0.00)',
    41: '#,##0;(#,##0);-',
    42: '$#,##0;($#,##0);$-',
    43: '#,##0.00;(#,##0.00);-',
    44: '$#,##0.00;($#,##0.00);$-',
    45: 'mm:ss',
    46: '[h]:mm:ss',
    47: 'mm:ss.0',
    48: '##0.0E+0',
};

function getBuiltInFormat(id: number): string {
    // These are dates and times whose pattern depends on an East Asian locale.
    if (id === 32 || id === 33) return 'h:mm:ss';
    if ((id >= 27 && id <= 36) || (id >= 50 && id <= 58)) return 'yyyy-mm-dd';
    return BUILT_IN_FORMATS[id] ?? 'General';
}

/** Returns the number format of each cell style, by style index. */
export function parseCellFormats(stylesXml: string): string[] {
    const customFormats = new Map<number, string>();
    const formats: string[] = [];
    let isInCellStyles = false;
    scanXml(stylesXml, {
        onOpen(name, getAttributes) {
            const { numFmtId, formatCode = 'General' } = getAttributes();
            const id = Number(numFmtId);
            if (name === 'cellXfs') isInCellStyles = true;
            if (name === 'numFmt') customFormats.set(id, decodeXML(formatCode));
            if (name === 'xf' && isInCellStyles)
                formats.push(customFormats.get(id) ?? getBuiltInFormat(id));
        },
        onClose(name) {
            if (name === 'cellXfs') isInCellStyles = false;
        },
    });
    return formats;
}

/** Returns `value` as a cell with the number format `pattern` shows it. */
export function formatNumber(value: number, pattern: string, isDate1904: boolean): string {
    // An elapsed time such as [h]:mm has no epoch.
    const hasEpoch = isDate1904 && isDateFormat(pattern) && !/\[[hms]+\]/i.test(pattern);
    const serial = hasEpoch ? value + DAYS_FROM_1900_TO_1904 : value;
    return format(pattern, serial, { throws: false, invalid: String(value) }).trim();
}
