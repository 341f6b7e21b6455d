// Metro turns an imported asset file into a module id.
declare module '*.zip' {
    const moduleId: number;
    export default moduleId;
}

declare module '*.png' {
    const moduleId: number;
    export default moduleId;
}

declare module '*.wav' {
    const moduleId: number;
    export default moduleId;
}

declare module '*.ttf' {
    const moduleId: number;
    export default moduleId;
}
