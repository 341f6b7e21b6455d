import {
    CommonActions,
    StackActions,
    useNavigation,
    type NavigationState,
} from '@react-navigation/native';
import { useEffect } from 'react';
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
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Opens the widget's links, both at launch and while the app runs. */
export function BookLinkHandler() {
    const { core, services } = useRuntime();
    const navigation = useNavigation();

    useEffect(() => {
        async function openLink(url: string | null): Promise<void> {
            if (url === LIBRARY_LINK) return navigation.dispatch(SHOW_LIBRARY_ACTION);
            const bookId = url && parseBookLink(url);
            if (!bookId) return;
            if (await findBook(core.libraryDatabase, bookId)) {
                navigation.dispatch((state) => createShowBookAction(state, bookId));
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
