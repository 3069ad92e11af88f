from tests.support.responses import get_success_body


def pull_page(member, previous_page=None):
    params = {"since": previous_page["cursor"]} if previous_page else {}
    return get_success_body(member.get("/sync", params=params))


def pull_all_pages(member, previous_page=None):
    pages = [pull_page(member, previous_page)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(member, pages[-1]))
    return pages
