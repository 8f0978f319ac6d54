import {listClasses} from './kotlinClasses';
import {readNamespace, type GradleModule} from './modules';
import {readElements} from './xml';

const COMPONENT_TAGS = [
  {tag: 'application', superclassPattern: /Application$/},
  {tag: 'activity', superclassPattern: /Activity$/},
  {tag: 'service', superclassPattern: /Service$/},
  {tag: 'receiver', superclassPattern: /Receiver$|^AppWidgetProvider$/},
  {tag: 'provider', superclassPattern: /^(Content|File)Provider$/},
];

const RUNTIME_PERMISSIONS_BY_SERVICE_TYPE: Record<string, string[]> = {
  health: ['BODY_SENSORS', 'health.READ_HEART_RATE'],
  microphone: ['RECORD_AUDIO'],
};

function getManifestPath(module: GradleModule): string {
  return `android/${module}/src/main/AndroidManifest.xml`;
}

/** Compares the manifest's components with the component classes, in both directions. */
export function findComponentProblems(module: GradleModule): string[] {
  const path = getManifestPath(module);
  const elements = readElements(path);
  const classes = listClasses(module);
  const namespace = readNamespace(module);
  return COMPONENT_TAGS.flatMap(({tag, superclassPattern}) => {
    const declaredNames = elements
      .filter(element => element.tag === tag)
      .map(({attributes}) => attributes['android:name'] ?? '')
      .map(name => (name.startsWith('.') ? namespace + name : name))
      // An application needs no class of its own.
      .filter(name => name !== '' || tag !== 'application');
    const classNames = classes
      .filter(({superclassName}) =>
        superclassPattern.test(superclassName ?? ''),
      )
      .map(({qualifiedName}) => qualifiedName);
    return [
      ...declaredNames
        .filter(name => !classNames.includes(name))
        .map(name => `${path}: ${tag} ${name} has no class`),
      ...classNames
        .filter(name => !declaredNames.includes(name))
        .map(name => `${path}: ${tag} ${name} is not declared`),
    ];
  });
}

function getServicePermissions(serviceType: string): string[] {
  const suffix = serviceType.replace(/[A-Z]/g, '_$&').toUpperCase();
  return [
    'FOREGROUND_SERVICE',
    `FOREGROUND_SERVICE_${suffix}`,
    ...(RUNTIME_PERMISSIONS_BY_SERVICE_TYPE[serviceType] ?? []),
  ].map(name => `android.permission.${name}`);
}

export function findServicePermissionProblems(module: GradleModule): string[] {
  const path = getManifestPath(module);
  const elements = readElements(path);
  const permissions = elements
    .filter(({tag}) => tag === 'uses-permission')
    .map(({attributes}) => attributes['android:name']);
  return elements
    .flatMap(
      ({attributes}) =>
        attributes['android:foregroundServiceType']?.split('|') ?? [],
    )
    .flatMap(serviceType =>
      getServicePermissions(serviceType)
        .filter(permission => !permissions.includes(permission))
        .map(
          permission =>
            `${path}: service type ${serviceType} needs ${permission}`,
        ),
    );
}
