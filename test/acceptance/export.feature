Feature: Export

  Scenario: 11. Estimate ready
    Given an estimate for 50 m² with lines of 2 m² × 100 and 10 m × 20
    When I export to Excel and PDF
    Then the share sheet opens with each file
    And the files contain the totals
    And the files contain the disclaimer
