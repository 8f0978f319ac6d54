import {XMLValidator} from 'fast-xml-parser';
import {readText} from '../files';
import type {Check} from '../types';
import {compareLists, compareValues, findMatches} from '../compare';
import {project} from './project';

const SCHEME_PATH =
  'ios/Lullbeat.xcodeproj/xcshareddata/xcschemes/Lullbeat.xcscheme';
const STOREKIT_FILE_NAME = 'Lullbeat.storekit';
const PRODUCT_ID_PATHS = [
  'ios/Lullbeat/Billing/StoreClient.swift',
  'src/services/billing/createStoreBilling.ts',
];

type StoreKitFile = {
  products: {productID: string}[];
  subscriptionGroups: {subscriptions: {productID: string}[]}[];
};

function findSchemeProblems(): string[] {
  const scheme = readText(SCHEME_PATH);
  const validation = XMLValidator.validate(scheme);
  if (validation !== true) {
    return [`${SCHEME_PATH}: ${validation.err.msg}`];
  }
  return [
    ...findMatches(scheme, /BlueprintIdentifier = "(\w+)"/g)
      .filter(id => !(id in project.objects))
      .map(id => `${SCHEME_PATH}: unknown target ${id}`),
    // Xcode resolves this path from inside Lullbeat.xcworkspace.
    ...compareValues(
      'StoreKitConfigurationFileReference',
      findMatches(scheme, /FileReference\s+identifier = "(.+)"/g),
      [`../${STOREKIT_FILE_NAME}`],
    ),
  ];
}

function findProductProblems(): string[] {
  const {products, subscriptionGroups} = JSON.parse(
    readText(`ios/${STOREKIT_FILE_NAME}`),
  ) as StoreKitFile;
  const subscriptions = subscriptionGroups.flatMap(
    group => group.subscriptions,
  );
  const expectedIds = [...products, ...subscriptions].map(
    product => product.productID,
  );
  return PRODUCT_ID_PATHS.flatMap(path =>
    compareLists(
      path,
      findMatches(readText(path), /["'](app\.lullbeat\.\w+)["']/g),
      expectedIds,
    ),
  );
}

export const schemeChecks: Check[] = [
  {name: 'Xcode scheme', findProblems: findSchemeProblems},
  {name: 'StoreKit products', findProblems: findProductProblems},
];
