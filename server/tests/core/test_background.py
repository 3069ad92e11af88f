from threading import Event

from klimis.background import Job, repeat_job


def test_job_continues_after_a_failed_step():
    stop_event = Event()
    step_count = 0

    def fail_step():
        nonlocal step_count
        step_count += 1
        if step_count == 2:
            stop_event.set()
        raise ConnectionError

    repeat_job(Job(fail_step, poll_interval_seconds=0), stop_event)

    assert step_count == 2
