import '@expo/metro-runtime';
import '@/polyfills';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices, DEFAULT_NAMESPACE } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { createBrowserServices } from './browser/browserServices';
import { addDataset } from './sample/addDataset';
import { DATASETS } from './sample/datasets';

function createDevelopmentServices(): Services {
  const createServices = Platform.OS === 'web' ? createBrowserServices : createDeviceServices;
  const datasetName = process.env.EXPO_PUBLIC_SAMPLE_DATA
    ? 'sample'
    : globalThis.previewOptions?.dataset;
  if (!datasetName) {
    return createServices(DEFAULT_NAMESPACE);
  }

  const dataset = DATASETS[datasetName];
  const preferences = { ...dataset.preferences, ...globalThis.previewOptions?.preferences };
  // Each dataset has its own namespace, so sample data never mixes with real records.
  return addDataset(createServices(datasetName), { ...dataset, preferences });
}

const services = createDevelopmentServices();

registerRootComponent(() => <AppRoot services={services} />);
