Feature: Energy certificate

  Scenario: 6. Certificate screen, with a valid PDF
    Given the Certificate screen
    When I upload a valid PDF
    Then a label from A to G, a heat-loss list and a summary appear
    And "Estimate improvements" opens the chat with the recommendations

  Scenario: 7. Certificate screen, with a 25 MB PDF
    Given the Certificate screen
    When I upload a PDF of 25 MB
    Then it is rejected with a size message
    And nothing is uploaded
