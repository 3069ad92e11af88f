from enum import StrEnum, auto


class Role(StrEnum):
    ADMIN = auto()
    CASHIER = auto()
    BARBER = auto()


ANY_ROLE = frozenset(Role)
ADMIN_OR_CASHIER = frozenset({Role.ADMIN, Role.CASHIER})
ADMIN_ONLY = frozenset({Role.ADMIN})
