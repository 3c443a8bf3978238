import {createContext, use, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import type {LogbookItem} from '../models/logbook-item';
import type {Services} from '../services';
import {ignoreError} from '../services/async-tasks';
import type {
  PhotoImageSource,
  PhotoReference,
  PhotoSize,
} from '../services/photo-service';
import type {RootState} from '.';
import {selectLoadStatus, selectLogbookItems} from './logbook-selectors';

const NO_ITEMS: LogbookItem[] = [];
const NO_SOURCES: PhotoImageSource[] = [];

export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('ServicesContext has no provider');
  }
  return services;
}

/**
 * Every logbook item, unordered; empty until the last batch has loaded. While `isVisible` is
 * false it keeps the last list, so that a mounted but hidden tab adds nothing to the cost of a save.
 */
export function useLogbookItems(isVisible: boolean): LogbookItem[] {
  const currentItems = useAppSelector(state => {
    if (selectLoadStatus(state) === 'loading') {
      return NO_ITEMS;
    }
    return isVisible ? selectLogbookItems(state) : null;
  });
  const [lastItems, setLastItems] = useState(currentItems ?? NO_ITEMS);
  if (currentItems !== null && currentItems !== lastItems) {
    setLastItems(currentItems);
  }
  return currentItems ?? lastItems;
}

/** Image sources for local or remote photos, in order. Empty until they are resolved. */
export function usePhotoSources(
  photos: readonly PhotoReference[],
  size: PhotoSize,
): PhotoImageSource[] {
  const services = useServices();
  // Callers may pass a new array on every render, so the effect depends on its content.
  const photosJson = JSON.stringify(
    photos.map(({id, relativePath}) => ({id, relativePath})),
  );
  const photoIds = photos.map(photo => photo.id).join();
  const [resolved, setResolved] = useState({photoIds: '', sources: NO_SOURCES});

  useEffect(() => {
    let isCurrent = true;
    const references: PhotoReference[] = JSON.parse(photosJson);
    Promise.all(
      references.map(photo => services.photos.getImageSource(photo, size)),
    )
      .then(
        sources =>
          isCurrent && sources.length > 0 && setResolved({photoIds, sources}),
      )
      .catch(ignoreError);
    return () => {
      isCurrent = false;
    };
  }, [photoIds, photosJson, services, size]);

  // A recycled list row must not show the previous row's photo.
  return resolved.photoIds === photoIds ? resolved.sources : NO_SOURCES;
}
