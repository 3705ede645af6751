"""Describes the catalog to a language model."""

from tranche.core.permissions import Permission


def describe_catalog(permissions: frozenset[Permission]) -> str:
    return "Subjects: deals"
