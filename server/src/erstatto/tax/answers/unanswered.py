"""Groups without any answer, which the engine reads in place of an absent one instead of creating it each time."""

from erstatto.tax.answers.income import BrokerTotals, Capital, Crypto, ForeignIncome, Losses, SideIncome
from erstatto.tax.answers.person import Insurance

EMPTY_BROKER_TOTALS = BrokerTotals()
EMPTY_CAPITAL = Capital()
EMPTY_CRYPTO = Crypto()
EMPTY_FOREIGN_INCOME = ForeignIncome()
EMPTY_INSURANCE = Insurance()
EMPTY_LOSSES = Losses()
EMPTY_SIDE_INCOME = SideIncome()
