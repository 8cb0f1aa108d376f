"""Reads JSON Lines {"year", "answers"} and prints one Estimate per line.

With --evaluate, the interview step runs first and each line is {"missingFields", "blockReasons", "estimate"}.
"""

import json
import sys

from erstatto.core.clock import get_system_time
from erstatto.interview.evaluation import evaluate_answers
from erstatto.tax.answers import Answers
from erstatto.tax.estimate import calculate_estimate


def format_evaluation(answers: Answers, year: int) -> str:
    evaluation = evaluate_answers(answers, year, get_system_time())
    estimate = evaluation.estimate.model_dump(mode="json") if evaluation.estimate else None
    return json.dumps(
        {"missingFields": evaluation.missing_fields, "blockReasons": evaluation.block_reasons, "estimate": estimate}
    )


def print_estimates() -> None:
    for line in filter(bytes.strip, sys.stdin.buffer):
        case = json.loads(line)
        answers = Answers.model_validate(case["answers"])
        if "--evaluate" in sys.argv:
            print(format_evaluation(answers, case["year"]))
        else:
            print(calculate_estimate(answers, case["year"], get_system_time()).model_dump_json())


if __name__ == "__main__":
    print_estimates()
