import bash from 'refractor/bash';
import c from 'refractor/c';
import { refractor } from 'refractor/core';
import cpp from 'refractor/cpp';
import csharp from 'refractor/csharp';
import css from 'refractor/css';
import dart from 'refractor/dart';
import diff from 'refractor/diff';
import docker from 'refractor/docker';
import go from 'refractor/go';
import graphql from 'refractor/graphql';
import ini from 'refractor/ini';
import java from 'refractor/java';
import javascript from 'refractor/javascript';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import kotlin from 'refractor/kotlin';
import latex from 'refractor/latex';
import lua from 'refractor/lua';
import makefile from 'refractor/makefile';
import markdown from 'refractor/markdown';
import markup from 'refractor/markup';
import objectivec from 'refractor/objectivec';
import php from 'refractor/php';
import powershell from 'refractor/powershell';
import python from 'refractor/python';
import r from 'refractor/r';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import scala from 'refractor/scala';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';

const grammars = [
  bash,
  c,
  cpp,
  csharp,
  css,
  dart,
  diff,
  docker,
  go,
  graphql,
  ini,
  java,
  javascript,
  json,
  jsx,
  kotlin,
  latex,
  lua,
  makefile,
  markdown,
  markup,
  objectivec,
  php,
  powershell,
  python,
  r,
  ruby,
  rust,
  scala,
  sql,
  swift,
  toml,
  tsx,
  typescript,
  yaml,
];

for (const grammar of grammars) refractor.register(grammar);

refractor.alias({
  bash: ['zsh', 'console'],
  cpp: ['c++'],
  csharp: ['c#'],
  go: ['golang'],
  json: ['jsonc', 'json5', 'jsonl'],
  markup: ['vue', 'svelte'],
  powershell: ['ps1', 'pwsh'],
  rust: ['rs'],
  sql: ['mysql', 'postgresql', 'sqlite'],
});

// Unlike the other grammars, Python's marks a function only where it is defined.
refractor.languages.insertBefore('python', 'number', {
  call: { pattern: /\b[a-z_]\w*(?=\()/i, alias: 'function' },
});

export { refractor };
