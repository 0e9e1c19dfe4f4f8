import json


def read_log_lines(capsys):
    """Raises on a line that is not JSON."""
    captured = capsys.readouterr()
    return [json.loads(line) for line in (captured.out + captured.err).splitlines()]
