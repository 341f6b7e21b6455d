import { useEffect, useRef, useState } from 'react';
import type { Control } from './controls';
import { groupControls } from './panelSections';

export const PREVIEW_READY_EVENT = 'inkleaf-preview-ready';

const DEVICE_SIZES = {
    Phone: { width: 390, height: 844 },
    'Phone, landscape': { width: 844, height: 390 },
    Tablet: { width: 820, height: 1180 },
    'Tablet, landscape': { width: 1180, height: 820 },
};

type DeviceName = keyof typeof DEVICE_SIZES;

function ControlRow({ control }: { readonly control: Control }) {
    if (control.kind === 'action')
        return <button onClick={() => void control.run()}>{control.label}</button>;
    if (control.kind === 'display') {
        return (
            <figure>
                <figcaption>{control.label}</figcaption>
                <div ref={(container) => container?.replaceChildren(control.element)} />
            </figure>
        );
    }
    const { label, state, options } = control;
    return (
        <label>
            {label}
            {options ? (
                <select
                    defaultValue={String(state.get())}
                    onChange={(event) => state.set(event.target.value)}
                >
                    {options.map((option) => (
                        <option key={option}>{option}</option>
                    ))}
                </select>
            ) : (
                <input
                    type="checkbox"
                    defaultChecked={state.get() === true}
                    onChange={(event) => state.set(event.target.checked)}
                />
            )}
        </label>
    );
}

/** Shows the app in a frame of a device's size, beside the switches of that simulated device. */
export function DeviceFrame({ appUrl }: { readonly appUrl: string }) {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const [deviceName, setDeviceName] = useState<DeviceName>('Phone');
    const [controls, setControls] = useState<readonly Control[]>([]);

    useEffect(() => {
        const readControls = (): void =>
            setControls(frameRef.current?.contentWindow?.inkleafPreview?.controls ?? []);
        window.addEventListener(PREVIEW_READY_EVENT, readControls);
        return () => window.removeEventListener(PREVIEW_READY_EVENT, readControls);
    }, []);

    return (
        <div className="frame-page">
            <iframe
                ref={frameRef}
                className="frame-device"
                title="Inkleaf"
                src={appUrl}
                style={DEVICE_SIZES[deviceName]}
            />
            <aside
                className="frame-panel"
                onKeyDown={({ key }) =>
                    frameRef.current?.contentWindow?.dispatchEvent(
                        new KeyboardEvent('keydown', { key }),
                    )
                }
            >
                <h1>Inkleaf preview</h1>
                <p>The phone app with stand-ins for the device. Escape is the back button.</p>
                <label>
                    Device
                    <select
                        value={deviceName}
                        onChange={(event) => setDeviceName(event.target.value as DeviceName)}
                    >
                        {Object.keys(DEVICE_SIZES).map((name) => (
                            <option key={name}>{name}</option>
                        ))}
                    </select>
                </label>
                {groupControls(controls).map((section) => (
                    <section key={section.title}>
                        <h2>{section.title}</h2>
                        {section.controls.map((control) => (
                            <ControlRow key={control.id} control={control} />
                        ))}
                    </section>
                ))}
            </aside>
        </div>
    );
}
