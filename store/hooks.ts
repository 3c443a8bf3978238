import {createContext, use} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import type {Services} from '../services';
import type {AppDispatch, RootState} from '.';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('ServicesContext has no provider');
  }
  return services;
}
