import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';
import { createInboxImporter } from '../inboxImporter';
import { useAnnounceOutcomes } from './useAnnounceOutcomes';
import { useClearReportedTasks } from './useClearReportedTasks';

/** Imports what other apps have shared: at launch, on return to the foreground, and on delivery. */
export function useShareInbox(): void {
    const { services, importer } = useRuntime();
    const [inboxImporter] = useState(() => createInboxImporter(importer, services.shareInbox));
    const announceOutcomes = useEffectEvent(useAnnounceOutcomes());
    const clearReportedTasks = useEffectEvent(useClearReportedTasks());

    useEffect(() => {
        function importInbox(): void {
            clearReportedTasks();
            inboxImporter
                .importNewItems()
                .then((outcomes) => announceOutcomes(outcomes), showErrorToast);
        }
        importInbox();
        const subscriptions = [
            services.shareInbox.subscribe(importInbox),
            services.appLifecycle.subscribe((state) => state === 'active' && importInbox()),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [inboxImporter, services]);
}
