import {spawnSync} from 'node:child_process';
import {XMLParser} from 'fast-xml-parser';
import {readText} from '../files';

type Attributes = Partial<Record<string, string>>;
export type XmlElement = {tag: string; attributes: Attributes; depth: number};

/** The parser's ordered form: the tag is the key of the children. */
type ParsedNode = {':@'?: Attributes} & Record<string, unknown>;

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  ignoreDeclaration: true,
  preserveOrder: true,
});

function flattenNodes(nodes: ParsedNode[], depth: number): XmlElement[] {
  return nodes.flatMap(({':@': attributes = {}, ...content}) =>
    Object.entries(content)
      .filter(([tag]) => tag !== '#text')
      .flatMap(([tag, children]) => [
        {tag, attributes, depth},
        ...flattenNodes(children as ParsedNode[], depth + 1),
      ]),
  );
}

/** Returns every element of the file in document order. The root has depth 0. */
export function readElements(path: string): XmlElement[] {
  return flattenNodes(parser.parse(readText(path)) as ParsedNode[], 0);
}

export function findXmlErrors(paths: string[]): string[] {
  const {error, stderr} = spawnSync(
    'xmllint',
    ['--nonet', '--noout', ...paths],
    {encoding: 'utf8'},
  );
  if (error) {
    return [`Cannot run xmllint: ${error.message}`];
  }
  // An undeclared namespace prefix is printed but leaves the exit code at 0.
  return stderr.split('\n').filter(line => line !== '');
}
