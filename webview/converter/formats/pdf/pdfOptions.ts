/** Relative to the pages directory. */
export const PDF_ASSET_DIRECTORY = 'pdf-assets';
export const PDF_WORKER_NAME = `${PDF_ASSET_DIRECTORY}/worker`;

/** Returns the pdf.js options that keep it on the bundled assets and away from `eval`. */
export function createPdfOptions(pageUrl: string) {
    const assetUrl = new URL(PDF_ASSET_DIRECTORY, pageUrl).href;
    return {
        cMapUrl: `${assetUrl}/cmaps/`,
        standardFontDataUrl: `${assetUrl}/standard_fonts/`,
        wasmUrl: `${assetUrl}/wasm/`,
        // pdf.js then loads assets by XMLHttpRequest, which unlike fetch works on file://.
        useWorkerFetch: false,
        isEvalSupported: false,
        // Glyphs are drawn as paths, so that an untrusted font never reaches the system.
        disableFontFace: true,
        verbosity: 0,
    };
}
