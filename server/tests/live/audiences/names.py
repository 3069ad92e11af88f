"""The keys of the `team` fixture that belong to each audience."""

SELLERS = {"admin", "cashier", "two-branch cashier"}
BRANCH = SELLERS | {"barber", "idle barber"}
EVERYBODY = BRANCH | {"remote cashier", "remote barber"}
