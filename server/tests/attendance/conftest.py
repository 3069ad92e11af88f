import pytest
import time_machine

from klimis.branches.models import Branch
from tests.support.attendance import BRANCH_COORDINATES, OPENING_TIME


@pytest.fixture
def branch(shop):
    shop.update_record(Branch, shop.branch.id, **BRANCH_COORDINATES)
    return shop.branch


@pytest.fixture
def second_branch(shop):
    return shop.add_branch(**BRANCH_COORDINATES)


@pytest.fixture
def clock():
    with time_machine.travel(OPENING_TIME.timestamp(), tick=False) as traveller:
        yield traveller
