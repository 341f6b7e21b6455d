import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { RootParamList, RootScreenProps } from '@/navigation/routes';

type ReaderProps = RootScreenProps<'Reader'>;

/** What another screen asks the reader to show. */
export type RouteRequest = Omit<RootParamList['Reader'], 'bookId'>;

export function useOpeningRequest(): RouteRequest {
    const { params } = useRoute<ReaderProps['route']>();
    return useState(params)[0];
}

/** Clears each request from the route, and passes on those that arrive after `openingRequest`. */
export function useLaterRequests(
    openingRequest: RouteRequest,
    onRequest: (request: RouteRequest) => void,
): void {
    const navigation = useNavigation<ReaderProps['navigation']>();
    const { params } = useRoute<ReaderProps['route']>();
    const handleRequest = useEffectEvent(onRequest);
    useEffect(() => {
        if (!params.target && params.searchQuery === undefined) return;
        if (params !== openingRequest) handleRequest(params);
        navigation.setParams({ target: undefined, searchQuery: undefined });
    }, [navigation, params, openingRequest]);
}
