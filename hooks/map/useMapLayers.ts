import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Region } from '@/domain/mapCamera';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { useApi } from '@/hooks/useApi';
import { unwrapResponse, type ApiClient } from '@/services/api/client';
import { useLastLayersStore, useMapSettingsStore, type LayerName, type MapLayers } from '@/store/map';

type FetchLayer<Layer> = (api: ApiClient, query: Region, signal: AbortSignal) => Promise<Layer>;

const layerSources: { [Name in LayerName]: { staleTime: number; fetchLayer: FetchLayer<MapLayers[Name]> } } =
  {
    ramps: {
      staleTime: DAY_MS,
      fetchLayer: (api, query, signal) =>
        unwrapResponse(api.GET('/map/ramps', { params: { query }, signal })),
    },
    waterways: {
      staleTime: DAY_MS,
      fetchLayer: (api, query, signal) =>
        unwrapResponse(api.GET('/map/waterways', { params: { query }, signal })),
    },
    temperatures: {
      staleTime: 2 * MINUTE_MS,
      fetchLayer: (api, query, signal) =>
        unwrapResponse(api.GET('/map/temperatures', { params: { query }, signal })),
    },
  };

/** Keeps the previous region's data while the next one loads. */
export function useLayerQuery<Name extends LayerName>(name: Name, region: Region, isEnabled = true) {
  const api = useApi();
  const { staleTime, fetchLayer } = layerSources[name];
  return useQuery<MapLayers[Name]>({
    queryKey: ['map', name, region],
    queryFn: ({ signal }) => fetchLayer(api, region, signal),
    enabled: isEnabled,
    staleTime,
    gcTime: MINUTE_MS,
    placeholderData: keepPreviousData,
    // Every pan would add an entry to the storage.
    meta: { isPersisted: false },
  });
}

/** `data` is undefined while the layer is switched off, and the last loaded layer when a request fails. */
function useMapLayer<Name extends LayerName>(name: Name, region: Region) {
  const isShown = useMapSettingsStore(({ isLayerShown }) => isLayerShown[name]);
  const query = useLayerQuery(name, region, isShown);
  const { data } = query;
  const shownData = useLastLayersStore((lastLayers): MapLayers[Name] | undefined => data ?? lastLayers[name]);
  useEffect(() => {
    if (data) useLastLayersStore.setState({ [name]: data });
  }, [name, data]);
  return { data: isShown ? shownData : undefined, hasFailed: isShown && query.isError, query };
}

export function useMapLayers(region: Region) {
  const ramps = useMapLayer('ramps', region);
  const waterways = useMapLayer('waterways', region);
  const temperatures = useMapLayer('temperatures', region);
  const layers = [ramps, waterways, temperatures];
  const failedLayers = layers.filter(({ hasFailed }) => hasFailed);
  return {
    ramps: ramps.data,
    waterways: waterways.data,
    temperatures: temperatures.data,
    isLoading: layers.some(({ query }) => query.isFetching),
    hasFailed: failedLayers.length > 0,
    retry: () => failedLayers.forEach(({ query }) => void query.refetch()),
  };
}
