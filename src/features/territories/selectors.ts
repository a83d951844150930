import type { Locale } from '../../i18n';
import { createAppSelector, selectToday } from '../../store/selectors';
import type { RootState } from '../../store/store';
import { buildMapPolygons } from './mapPolygons';
import { createTerritory, type TerritoryPayload, updateTerritory } from './mutations';
import { getStatus } from './status';
import { buildListItems } from './territoryList';

export const selectOverdueTerritoryCount = createAppSelector(
  [state => state.sync.tables.territories, selectToday],
  (territories, today) =>
    Object.values(territories).filter(territory => getStatus(territory, today) === 'overdue').length,
);

/** Every territory that the viewer syncs, by number. */
export const selectTerritoryItems = createAppSelector(
  [
    state => state.sync.tables.territories,
    state => state.sync.tables.people,
    selectToday,
    (_state: RootState, locale: Locale) => locale,
  ],
  buildListItems,
);

export const selectMapPolygons = createAppSelector(
  [
    selectTerritoryItems,
    state => state.sync.tables.territoryGeometries,
    (_state: RootState, locale: Locale) => locale.t,
  ],
  buildMapPolygons,
);

/** The saves of the territory form that the server refused. `territoryId` is undefined for a new territory. */
export const selectRefusedDrawings = createAppSelector([state => state.sync.mutations], mutations =>
  mutations.flatMap(mutation => {
    const { id: mutationId, type, error } = mutation;
    if (!error || (type !== createTerritory.type && type !== updateTerritory.type)) {
      return [];
    }
    const payload = mutation.payload as TerritoryPayload;
    return [
      { mutationId, territoryId: type === updateTerritory.type ? payload.id : undefined, payload, error },
    ];
  }),
);
