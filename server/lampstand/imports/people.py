"""Plans and applies an import of people. It fills in empty details, and overwrites none."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID, uuid4

from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.context import CongregationContext
from lampstand.groups.service import check_group_limit
from lampstand.imports.directory import Directory, build_enrolment, build_name_key
from lampstand.imports.matching import find_match
from lampstand.imports.person_entries import PersonEntry, detect_genders, parse_person_entry
from lampstand.imports.records import Record, SkippedRowError
from lampstand.imports.schemas import ImportRow, RowStatus, SkipReason
from lampstand.imports.text import build_key
from lampstand.people.models import Group, Person
from lampstand.people.service import check_person_limit
from lampstand.reports.enrolments import update_open_reports
from lampstand.reports.locks import get_first_report_month
from lampstand.sync.write import Write


@dataclass(frozen=True)
class PlannedPerson:
    row_number: int
    entry: PersonEntry
    # Unsaved if `is_new`.
    person: Person
    is_new: bool
    group: Group | None


class PeopleImport:
    """The constructor plans without changing anything; `apply_plan` then stores the plan."""

    def __init__(self, context: CongregationContext, records: list[Record]) -> None:
        self.context = context
        self.directory = Directory(context)
        self.start_month = get_first_report_month(context)
        self.genders = detect_genders(records)
        self.groups_by_key = {build_key(group.name): group for group in context.list_rows(Group)}
        self.new_groups: list[Group] = []
        self.plans: list[PlannedPerson] = []
        self.plans_by_name_key: dict[str, list[PlannedPerson]] = defaultdict(list)
        self.rows = [self.plan_row(record) for record in records]
        self.new_count = sum(plan.is_new for plan in self.plans)
        check_person_limit(context, added_count=self.new_count)
        check_group_limit(len(self.groups_by_key))

    def plan_row(self, record: Record) -> ImportRow:
        try:
            plan = self.plan_person(record)
        except SkippedRowError as error:
            return record.build_preview_row(RowStatus.SKIPPED, **error.details)
        return record.build_preview_row(
            RowStatus.NEW if plan.is_new else RowStatus.MATCHED,
            group_name=plan.group.name if plan.group else "",
            category=plan.entry.pioneer_category,
        )

    def plan_person(self, record: Record) -> PlannedPerson:
        entry = parse_person_entry(record, self.genders)
        match = find_match(entry, self.directory.list_namesakes(entry.first_name, entry.last_name))
        same_name_plans = self.plans_by_name_key[build_name_key(entry.first_name, entry.last_name)]
        for earlier_plan in same_name_plans:
            if earlier_plan.person is match or entry.has_same_details(earlier_plan.entry):
                raise SkippedRowError(SkipReason.DUPLICATE_ROW, value=str(earlier_plan.row_number))
        person = match or Person(
            congregation_id=self.context.congregation.id,
            first_name=entry.first_name,
            last_name=entry.last_name,
        )
        # Someone who has a group keeps it, so a group that was renamed since an import is not created again.
        group = (
            self.context.get_row(Group, person.group_id)
            if person.group_id
            else self.plan_group(entry.group_name)
        )
        plan = PlannedPerson(record.number, entry, person, match is None, group)
        same_name_plans.append(plan)
        self.plans.append(plan)
        return plan

    def plan_group(self, name: str) -> Group | None:
        key = build_key(name)
        if key and key not in self.groups_by_key:
            self.groups_by_key[key] = Group(congregation_id=self.context.congregation.id, name=name)
            self.new_groups.append(self.groups_by_key[key])
        return self.groups_by_key[key] if key else None

    def assign_household_ids(self) -> dict[str, UUID]:
        """Give each household of several people an id: one that a member already has, or a new one."""
        households = defaultdict(list)
        for plan in self.plans:
            households[plan.entry.household_key].append(plan.person.household_id)
        return {
            key: next(filter(None, ids), None) or uuid4()
            for key, ids in households.items()
            if key and len(ids) > 1
        }

    def save_person(self, write: Write, plan: PlannedPerson, household_id: UUID | None) -> None:
        entry = plan.entry
        is_publisher = plan.is_new if entry.is_publisher is None else entry.is_publisher
        values = {
            "gender": entry.gender,
            "phone": entry.phone,
            "email": entry.email,
            "privileges": entry.privileges,
            "eligibility": entry.eligibility,
            "publisher_since": self.start_month if is_publisher else None,
            "household_id": household_id,
            "group_id": plan.group and plan.group.id,
        }
        changes = {name: value for name, value in values.items() if value and not getattr(plan.person, name)}
        if plan.is_new or changes:
            write.save_row(plan.person, changes)

    def save_group_office(self, write: Write, plan: PlannedPerson) -> None:
        group, office = plan.group, plan.entry.group_office
        if group is None or office is None or build_key(group.name) != build_key(plan.entry.group_name):
            return
        if getattr(group, office) is None and plan.person.id not in (group.overseer_id, group.assistant_id):
            write.save_row(group, {office: plan.person.id})

    def save_enrolment(self, write: Write, plan: PlannedPerson) -> None:
        category = plan.entry.pioneer_category
        enrolments = self.directory.enrolments_by_person_id[plan.person.id]
        if category and all(other.end_month and other.end_month < self.start_month for other in enrolments):
            write.save_row(
                build_enrolment(plan.person, category, start_month=self.start_month, end_month=None)
            )
            if not plan.is_new:
                update_open_reports(write, plan.person.id)

    def apply_plan(self, write: Write) -> None:
        household_ids = self.assign_household_ids()
        for group in self.new_groups:
            write.save_row(group)
        for plan in self.plans:
            self.save_person(write, plan, household_ids.get(plan.entry.household_key))
            self.save_group_office(write, plan)
            self.save_enrolment(write, plan)
        record_audit_entry(write, AuditAction.PEOPLE_IMPORTED, detail=str(self.new_count))
