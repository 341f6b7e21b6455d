import { annotations } from './annotations';
import { backup } from './backup';
import { collections } from './collections';
import { common } from './common';
import { discover } from './discover';
import { errors } from './errors';
import { importing } from './importing';
import { library } from './library';
import { pages } from './pages';
import { reader } from './reader';
import { search } from './search';
import { settings } from './settings';
import { speech } from './speech';
import { stats } from './stats';
import { sync } from './sync';
import { transfer } from './transfer';
import { widget } from './widget';

export const en = {
    annotations,
    backup,
    collections,
    common,
    discover,
    errors,
    importing,
    library,
    pages,
    reader,
    search,
    settings,
    speech,
    stats,
    sync,
    transfer,
    widget,
};
