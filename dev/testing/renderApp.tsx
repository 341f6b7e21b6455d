import { CommonActions, useNavigation } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type Ref } from 'react';
import { App } from '@/App';
import type { RootParamList } from '@/navigation/routes';
import type { StorageServices } from '@/platform/storage';
import { createTestServices } from './testServices';

export interface AppDriver {
    navigateTo<Name extends keyof RootParamList>(name: Name, params?: RootParamList[Name]): void;
}

interface RenderedNode {
    readonly type: string;
    readonly children: readonly (RenderedNode | string)[] | null;
}

function NavigationHandle({ ref }: { readonly ref: Ref<AppDriver> }) {
    const navigation = useNavigation();
    useImperativeHandle(ref, () => ({
        navigateTo: (name, params) =>
            act(() => navigation.dispatch(CommonActions.navigate(name, params))),
    }));
    return null;
}

/** Starts the real app on `storageServices`. */
export async function renderApp(storageServices: StorageServices): Promise<AppDriver> {
    const driverRef = createRef<AppDriver>();
    render(
        <App services={createTestServices(storageServices)}>
            <NavigationHandle ref={driverRef} />
        </App>,
    );
    await screen.findAllByRole('tab');
    return driverRef.current!;
}

/** Returns the rendered strings whose parent is not `Text`. A phone cannot draw them. */
export function listStringsOutsideText(): string[] {
    function visitNode({ type, children }: RenderedNode): string[] {
        return (children ?? []).flatMap((child) => {
            if (typeof child !== 'string') return visitNode(child);
            return type === 'Text' ? [] : [child];
        });
    }
    return [screen.toJSON() ?? []].flat().flatMap(visitNode);
}
