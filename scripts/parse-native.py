"""Fails on a syntax error in any of the Swift and Kotlin files named."""
import sys
from pathlib import Path

import tree_sitter_kotlin
import tree_sitter_swift
from tree_sitter import Language, Parser

GRAMMARS = {".swift": tree_sitter_swift, ".kt": tree_sitter_kotlin}


def first_fault(node):
    return next((first_fault(child) for child in node.children if child.has_error), node)


for path in map(Path, sys.argv[1:]):
    parse = Parser(Language(GRAMMARS[path.suffix].language())).parse
    source = path.read_bytes()
    root = parse(source).root_node
    if root.has_error:
        line = first_fault(root).start_point.row
        sys.exit(f"{path.name}:{line + 1}: syntax error\n{source.splitlines()[line].decode()}")
    if not parse(source[: source.rindex(b"}")]).root_node.has_error:
        sys.exit(f"{path.name}: the parser does not notice a missing brace")
    print(f"{path.name}: parsed")
