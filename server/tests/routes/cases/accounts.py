from tests.routes.route_case import ADMIN_CREATES, OWN_DATA, RouteCase
from tests.support import auth
from tests.support.shop import PASSWORD


def build_credentials():
    return {"email": auth.generate_email(), "password": PASSWORD}


# The requests that need a mailed code carry a wrong one. Every caller's address is verified.
CASES = {
    "POST /auth/register": RouteCase(
        anonymous_status=201,
        build_body=lambda scenario: (
            build_credentials() | {"name": "Eko", "businessName": "Rapi", "branchName": "Depok"}
        ),
    ),
    "POST /auth/login": RouteCase(
        anonymous_status=200,
        build_body=lambda scenario: build_credentials() | {"email": scenario.admin.email},
    ),
    "POST /auth/accept": RouteCase(
        anonymous_status=422,
        build_body=lambda scenario: build_credentials() | {"invitationCode": auth.WRONG_CODE},
    ),
    "POST /auth/forgot-password": RouteCase(
        anonymous_status=204, build_body=lambda scenario: {"email": auth.generate_email()}
    ),
    "POST /auth/reset-password": RouteCase(
        anonymous_status=422,
        build_body=lambda scenario: build_credentials() | {"resetCode": auth.WRONG_CODE},
    ),
    "POST /auth/claim-email": RouteCase(
        anonymous_status=422,
        build_body=lambda scenario: build_credentials() | {"code": auth.WRONG_CODE},
    ),
    "GET /auth/account": RouteCase(OWN_DATA),
    "POST /auth/send-verification": RouteCase((204, 204, 204, 204, 204)),
    "POST /auth/verify-email": RouteCase(
        (204, 204, 204, 204, 204), build_body=lambda scenario: {"verificationCode": auth.WRONG_CODE}
    ),
    "POST /auth/change-email": RouteCase(
        (409, 409, 409, 409, 409), build_body=lambda scenario: build_credentials()
    ),
    "POST /auth/delete-account": RouteCase(
        (204, 204, 204, 204, 422),
        build_body=lambda scenario: {"password": PASSWORD, "businessName": "Pangkas Senja"},
    ),
    "POST /auth/refresh": RouteCase(OWN_DATA),
    "POST /auth/logout": RouteCase((204, 204, 204, 204, 204)),
    "GET /auth/memberships": RouteCase(OWN_DATA),
    "POST /auth/switch": RouteCase(
        (200, 404, 404, 404, 404), build_body=lambda scenario: {"staffId": scenario.admin.id}
    ),
    "POST /auth/invite": RouteCase(
        ADMIN_CREATES,
        build_body=lambda scenario: {
            "email": auth.generate_email(),
            "name": "Wulan",
            "branchIds": [scenario.branch.id],
        },
    ),
    "POST /auth/change-password": RouteCase(
        OWN_DATA,
        build_body=lambda scenario: {"currentPassword": PASSWORD, "newPassword": PASSWORD},
    ),
}
