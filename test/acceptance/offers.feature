Feature: Contractor offers

  Scenario: Three offers, like for like
    Given an estimate with 2300 of plumbing and 1860 of tiling
    When I enter these offers:
      | contractor | plumbing | tiling | basis        |
      | Complete   | 2300     | 2000   | Without VAT  |
      | Partial    |          | 2400   | Without VAT  |
      | Taxed      | 2420     | 2090   | With 10% VAT |
    Then they rank as follows:
      | contractor | total     |
      | Taxed      | €4,100.00 |
      | Complete   | €4,300.00 |
      | Partial    | €4,700.00 |
    And the offer from Partial is said to leave out Plumbing
