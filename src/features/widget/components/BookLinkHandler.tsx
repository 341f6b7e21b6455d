import {
    CommonActions,
    StackActions,
    NavigationContainerRefContext,
    type NavigationState,
} from '@react-navigation/native';
import { use, useEffect } from 'react';
import { showErrorToast, showToast } from '@/components/toast';
import { findBook } from '@/database/bookRepository';
import { i18n } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import { LIBRARY_LINK, parseBookLink } from '../bookLinks';

const SHOW_LIBRARY_ACTION = StackActions.popTo('Tabs', { screen: 'Library' });

/** Leaves the tabs with one reader above them. A reader that already has the book stays mounted. */
function createShowBookAction(state: NavigationState, bookId: string) {
    const openReader = state.routes.find(
        ({ name, params = {} }) =>
            name === 'Reader' && 'bookId' in params && params.bookId === bookId,
    );
    const routes = [
        ...state.routes.slice(0, 1),
        openReader ?? { name: 'Reader', params: { bookId } },
    ];
    // Without `target`, the focused tab navigator would be the first to receive the action.
    return { ...CommonActions.reset({ ...state, routes, index: 1 }), target: state.key };
}

/** Opens the widget's links, both at launch and while the app runs. */
export function BookLinkHandler() {
    const { core, services } = useRuntime();
    const navigation = use(NavigationContainerRefContext);

    useEffect(() => {
        async function openLink(url: string | null): Promise<void> {
            if (!navigation) return;
            if (url === LIBRARY_LINK) return navigation.dispatch(SHOW_LIBRARY_ACTION);
            const bookId = url && parseBookLink(url);
            if (!bookId) return;
            if (await findBook(core.libraryDatabase, bookId)) {
                const state = navigation.getRootState();
                if (state) navigation.dispatch(createShowBookAction(state, bookId));
            } else {
                navigation.dispatch(SHOW_LIBRARY_ACTION);
                showToast(i18n.t('widget:bookDeleted'), { tone: 'info' });
            }
        }

        services.links.getInitialUrl().then(openLink).catch(showErrorToast);
        return services.links.subscribe((url) => void openLink(url).catch(showErrorToast));
    }, [core, services, navigation]);

    return null;
}
