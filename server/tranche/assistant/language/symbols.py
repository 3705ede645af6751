"""The symbols with which a rule names a tag: its words, its term and the classes of its term."""

from collections.abc import Iterator
from datetime import date

from tranche.assistant.catalog.definitions import (
    DIMENSION_TYPES,
    NUMERIC_TYPES,
    Entity,
    FieldType,
)
from tranche.assistant.catalog.registry import PRIMARY_FIELDS, STATEMENT_FIELDS, SUBJECTS
from tranche.assistant.dates import DateUnit
from tranche.assistant.language import values
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import (
    AggregationTerm,
    AmbiguousTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    PeriodTerm,
    RankTerm,
    RefusalTerm,
    SubjectTerm,
    Term,
    UnknownTerm,
    ValueTerm,
)
from tranche.assistant.query import Aggregation, Period

SHORT_PERIOD_DAYS = 21

TERMS_BY_SYMBOL: dict[str, Term] = {
    **{name.upper(): SubjectTerm(name) for name in SUBJECTS},
    **{
        name.upper(): FieldTerm(name)
        for name in (*PRIMARY_FIELDS, *map(str, DateUnit), values.AMOUNT, values.ELAPSED_TIME)
    },
    **{cue.name: cue for cue in Cue},
    **{aggregation.name: AggregationTerm(aggregation) for aggregation in Aggregation},
    **values.NAMED_VALUES,
    "UNKNOWN": UnknownTerm(),
}
"""The symbols that stand for one term, and so can also be a rule's replacement."""
SYMBOLS_BY_TERM = {term: symbol for symbol, term in TERMS_BY_SYMBOL.items()}
CLASS_SYMBOLS = {
    SubjectTerm: "SUBJECT",
    FieldTerm: "FIELD",
    ValueTerm: "VALUE",
    NameTerm: "NAME",
    NumberTerm: "NUMBER",
    ComparatorTerm: "COMPARATOR",
    AggregationTerm: "AGGREGATION",
    RankTerm: "RANK",
    RefusalTerm: "REFUSAL",
    AmbiguousTerm: "AMBIGUOUS",
}


def classify_field(name: str) -> dict[str, bool]:
    field = PRIMARY_FIELDS.get(name)
    field_type = field and field.type
    return {
        "FIGURE": field_type in (*NUMERIC_TYPES, FieldType.RATE) or name == values.AMOUNT,
        "BANK_FIGURE": name in STATEMENT_FIELDS,
        "FUNDING_FIELD": field is not None and field.entity == Entity.FUNDING,
        "RATE": field_type == FieldType.RATE,
        "FLAG": field_type == FieldType.FLAG,
        "DAY_FIGURE": field_type == FieldType.DAYS,
        "DIMENSION": field_type in DIMENSION_TYPES,
        "DATE_UNIT": name in list(DateUnit),
    }


def classify_period(term: PeriodTerm, today: date) -> dict[str, bool]:
    start, end = term.period.start, term.period.end
    is_all_time = term.period == Period() and not term.is_relative
    return {
        "PERIOD": not is_all_time,
        "ALL_TIME": is_all_time,
        "TODAY": start == end == today,
        "ONE_DAY": start is not None and start == end,
        "SHORT_PERIOD": bool(start)
        and ((end or today) - (start or today)).days < SHORT_PERIOD_DAYS
        and term.unit in (DateUnit.DAY, DateUnit.WEEK, None),
        "PAST_PERIOD": end is not None and end < today,
        "FUTURE_PERIOD": start is not None and start > today,
        "ROLLING": term.is_rolling,
        "MONTHS": term.unit == DateUnit.MONTH,
        "RELATIVE": term.is_relative,
        "VAGUE": term.is_vague,
    }


def classify_number(term: NumberTerm) -> dict[str, bool]:
    is_whole = term.value == int(term.value)
    return {
        term.unit.name if term.unit else "INTEGER": bool(term.unit) or is_whole,
        "FACTOR": term.unit is None and not is_whole and 1 < term.value < 3,
    }


def iterate_class_symbols(term: Term, today: date) -> Iterator[str]:
    classes: dict[str, bool] = {}
    match term:
        case SubjectTerm(name):
            entity = SUBJECTS[name].entity
            is_event = entity in (Entity.DEAL, Entity.FUNDING) and name != "deals"
            classes = {f"#{entity.name.lower()}": True, "EVENT": is_event}
        case FieldTerm(name):
            classes = classify_field(name)
        case ValueTerm((first, *_)):
            classes = {f"{first.field}=": True, f"{first.field}={','.join(first.values)}": True}
        case NameTerm(candidates):
            classes = {f"@{name.field}": True for name in candidates}
            classes["@funded"] = all(name.has_funding for name in candidates)
        case PeriodTerm():
            classes = classify_period(term, today)
        case NumberTerm():
            classes = classify_number(term)
        case ComparatorTerm(operator, is_postfix):
            classes = {operator.name: True, "POSTFIX": is_postfix}
        case RankTerm(basis, descending):
            classes = {basis.name: True, "HIGHEST" if descending else "LOWEST": True}
    yield from (symbol for symbol, is_member in classes.items() if is_member)


def list_symbols(tag: AnyTag, today: date) -> set[str]:
    """A rewritten tag has no word symbols, so that no later rule reads its words again."""
    symbols = {SYMBOLS_BY_TERM.get(tag.term), CLASS_SYMBOLS.get(type(tag.term))}
    symbols.update(iterate_class_symbols(tag.term, today))
    symbols.add("FILLER" if tag.term is None else None)
    symbols.add("PLURAL" if tag.is_plural else None)
    symbols.add("PARTICIPLE" if tag.is_participle else None)
    symbols.add("REWRITTEN" if tag.is_rewritten else None)
    symbols.add("INHERITED" if tag.is_inherited else None)
    if not (tag.is_rewritten or tag.is_inherited or isinstance(tag.term, NameTerm)):
        symbols.add("_".join(token.word for token in tag.tokens))
        symbols.add("_".join(token.text for token in tag.tokens))
        symbols.update(f"~{token.word}" for token in tag.tokens)
    return {symbol for symbol in symbols if symbol}
